import { createParamDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';

/** The signed-in user behind a request. */
export interface Caller {
  userId: string;
}

export const PUBLIC_ROUTE = Symbol('public route');

/** Every route needs an access token unless it is marked with this. */
export const Public = () => SetMetadata(PUBLIC_ROUTE, true);

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext): Caller => context.switchToHttp().getRequest<{ user: Caller }>().user,
);
