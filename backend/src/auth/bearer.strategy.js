import { Dependencies, Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { AccessTokenService } from './access-token.service';

export const bearerTokenOf = ExtractJwt.fromAuthHeaderAsBearerToken();

@Injectable()
@Dependencies(AccessTokenService)
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(accessTokens) {
    const { key, algorithms } = accessTokens;
    super({ jwtFromRequest: bearerTokenOf, secretOrKey: key, algorithms });
    this.accessTokens = accessTokens;
  }

  validate(claims) {
    return this.accessTokens.findSubject(claims);
  }
}
