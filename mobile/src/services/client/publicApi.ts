// The routes that work while the app is locked or signed out.
import type { ReplyOf, RouteFor } from '@money-transfer/core/routes';
import { useSessionStore } from '../../stores/session';
import { untilKnown } from './changes';
import { exchange, type Call, type CallArguments } from './transport';

export const publicApi = <Name extends RouteFor<'public'>>(
  route: Name,
  ...[call]: CallArguments<Name>
): Promise<ReplyOf<Name>> => untilKnown(route, call ?? {}, (keyed) => exchange(route, keyed));

export const feedApi = <Name extends RouteFor<'feed'>>(
  route: Name,
  call: Call<Name>,
): Promise<ReplyOf<Name>> => exchange(route, call, useSessionStore.getState().feedToken);
