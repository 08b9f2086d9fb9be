import { weakPinProblem } from '@money-transfer/core/people/weak-secrets';
import { useState } from 'react';
import { RequestFailure, wasNotJudged } from '../../services/client/failure';

export interface PinPrompt<Name extends string> {
  name: Name;
  title: string;
  message: string;
  /** Makes this a new PIN, which is typed twice and may not be weak. */
  repeatTitle?: string;
  /** Refuses a PIN that an earlier prompt was given, with these words. */
  mustDiffer?: string;
}

interface Position {
  /** One for each prompt that has been answered. */
  pins: string[];
  firstEntry?: string;
  error?: string;
}

export interface PinSequence {
  title: string;
  message: string;
  error: string | undefined;
  step: number;
  enter: (pin: string) => Promise<void>;
  /** Null at the very first entry. */
  stepBack: (() => void) | null;
}

const MISMATCH = 'The two entries did not match. Choose the PIN again.';

/** Asks for PINs one after another. A refusal returns to the prompt that it names. */
export function usePinSequence<Name extends string>(
  prompts: readonly PinPrompt<Name>[],
  submit: (pins: Record<Name, string>) => Promise<unknown>,
): PinSequence {
  const [{ pins, firstEntry, error }, moveTo] = useState<Position>({ pins: [] });
  const prompt = prompts[pins.length];
  if (!prompt) throw new Error('A PIN sequence needs a prompt.');

  async function send(answers: string[]): Promise<void> {
    const named = Object.fromEntries(prompts.map(({ name }, index) => [name, answers[index]]));
    try {
      await submit(named as Record<Name, string>);
    } catch (failure) {
      if (!(failure instanceof RequestFailure)) throw failure;
      if (wasNotJudged(failure)) return moveTo({ pins, firstEntry, error: failure.message });
      const atFault = prompts.findIndex(({ name }) => name === failure.problem.field);
      moveTo({ pins: answers.slice(0, Math.max(atFault, 0)), error: failure.message });
    }
  }

  const enter = async (pin: string): Promise<void> => {
    if (prompt.mustDiffer && firstEntry === undefined && pins.includes(pin)) {
      return moveTo({ pins, error: prompt.mustDiffer });
    }
    if (prompt.repeatTitle && firstEntry === undefined) {
      const weakness = weakPinProblem(pin);
      return moveTo(weakness ? { pins, error: weakness } : { pins, firstEntry: pin });
    }
    if (prompt.repeatTitle && firstEntry !== pin) return moveTo({ pins, error: MISMATCH });
    const answers = [...pins, pin];
    return answers.length < prompts.length ? moveTo({ pins: answers }) : send(answers);
  };

  const isRepeat = firstEntry !== undefined;
  return {
    title: (isRepeat && prompt.repeatTitle) || prompt.title,
    message: isRepeat ? 'Enter the same four digits again.' : prompt.message,
    error,
    step: pins.length + 1,
    enter,
    stepBack:
      isRepeat || pins.length > 0
        ? () => moveTo({ pins: isRepeat ? pins : pins.slice(0, -1) })
        : null,
  };
}
