import type { ReactElement, ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { PinPad } from '../../components/forms/PinPad';
import { useHardwareBack } from '../../hooks/common/useHardwareBack';
import { usePinSequence, type PinPrompt } from '../../hooks/auth/usePinSequence';
import { useIsLocked } from '../../stores/session';
import { Intro } from './Intro';
import { PinLayout } from './PinLayout';

interface PinStepsProps<Name extends string> {
  title: string;
  prompts: readonly PinPrompt<Name>[];
  onSubmit: (pins: Record<Name, string>) => Promise<unknown>;
  /** Going back from the first prompt. */
  onLeave: () => void;
  /** Beneath the pad. */
  children?: ReactNode;
}

/** A page that asks for PINs in turn. Locking the app forgets what was typed. */
export function PinSteps<Name extends string>(props: PinStepsProps<Name>): ReactElement {
  return <Steps key={String(useIsLocked())} {...props} />;
}

function Steps<Name extends string>({
  title,
  prompts,
  onSubmit,
  onLeave,
  children,
}: PinStepsProps<Name>): ReactElement {
  const sequence = usePinSequence(prompts, onSubmit);
  const goBack = sequence.stepBack ?? onLeave;
  useHardwareBack(goBack);
  return (
    <Page wide title={title} onBack={goBack}>
      <PinLayout intro={<Intro title={sequence.title} message={sequence.message} align="center" />}>
        <PinPad
          onComplete={sequence.enter}
          error={sequence.error}
          hint={prompts.length > 1 ? `Step ${sequence.step} of ${prompts.length}` : undefined}
        />
        {children}
      </PinLayout>
    </Page>
  );
}
