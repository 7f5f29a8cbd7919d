// A route needs a signed-in user unless one of these decorators says otherwise.
import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const ACCESS = 'access';

/** The caller of a support route. */
export const SUPPORT = { id: 'support', isSupport: true };

export const Public = () => applyDecorators(SetMetadata(ACCESS, 'public'), ApiSecurity({}));

/** Lets anyone in. `CurrentUser` is a user, SUPPORT, or nothing without a valid token. */
export const OptionalToken = () => applyDecorators(Public(), SetMetadata(ACCESS, 'optional'));

export const SupportOnly = () =>
  applyDecorators(SetMetadata(ACCESS, 'support'), ApiSecurity('support'));

/** `{ id, displayName, status, idStatus, payoutReady, roles }`, as the database has them now. */
export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().user,
);
