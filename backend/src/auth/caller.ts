import { HOUSEHOLD_HEADER } from '@family-ledger/core';
import { createParamDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';
import type { Request } from 'express';
import { type DeviceName, deviceName } from './device-name';

/** The signed-in user behind a request. */
export interface Caller {
  userId: string;
  /** The household that the request says it is for, if it says. */
  namedHousehold?: string;
}

export interface SessionCaller extends Caller {
  sessionId: string;
}

/** Someone who is signing in. Their attempts are counted against `ip`. */
export interface Visitor {
  ip: string;
  device: DeviceName;
}

export const PUBLIC_ROUTE = Symbol('public route');

/** Every route needs an access token unless it is marked with this. */
export const Public = () => SetMetadata(PUBLIC_ROUTE, true);

export const CurrentCaller = createParamDecorator((_: unknown, context: ExecutionContext): Caller => {
  const request = context.switchToHttp().getRequest<Request & { user: Caller }>();
  return { ...request.user, namedHousehold: request.get(HOUSEHOLD_HEADER)?.toLowerCase() };
});

export const CurrentVisitor = createParamDecorator((_: unknown, context: ExecutionContext): Visitor => {
  const { ip = '', headers } = context.switchToHttp().getRequest<Request>();
  return { ip, device: deviceName(headers['user-agent']) };
});
