import { Bind, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser, Public, SupportOnly } from '../http/access';
import { IdParam, ValidBody } from '../http/input';
import { Described, Link, Nothing } from '../http/replies';
import { User } from '../users/dto/user.reply';
import * as dto from './dto/auth.dto';
import { EmailService } from './email.service';
import { PasswordResetService } from './password-reset.service';
import { PasswordService } from './password.service';

@ApiTags('Auth')
@Controller()
@Dependencies(PasswordService, PasswordResetService, EmailService)
export class CredentialsController {
  constructor(passwords, resets, emails) {
    this.passwords = passwords;
    this.resets = resets;
    this.emails = emails;
  }

  @Public()
  @Post('auth/password-reset')
  @Described('Mail a link to reset the password, if the address is known', Nothing)
  @HttpCode(200)
  @Bind(ValidBody(dto.ResetRequestDto))
  async askForReset({ email }) {
    await this.resets.mailLink(email);
    return {};
  }

  @Public()
  @Post('auth/password-reset/confirm')
  @Described("Set a new password with the link's token, and end every session", Nothing)
  @HttpCode(200)
  @Bind(ValidBody(dto.ResetDto), Ip())
  async reset(input, address) {
    await this.resets.confirm(input, address);
    return {};
  }

  @SupportOnly()
  @Post('support/users/:id/password-reset')
  @Described("Get a link that resets a user's password", Link)
  @HttpCode(200)
  @Bind(IdParam(), ValidBody(dto.SupportResetDto))
  async issueResetLink(id, { agent }) {
    return { url: await this.resets.issueForSupport(id, agent) };
  }

  @Post('me/password')
  @Described('Change your password, and end every other session', Nothing)
  @HttpCode(200)
  @Bind(CurrentUser(), ValidBody(dto.PasswordChangeDto))
  async changePassword(user, passwords) {
    await this.passwords.change(user, passwords);
    return {};
  }

  @Post('me/email')
  @Described('Change your email, and get a link to confirm it', User)
  @HttpCode(200)
  @Bind(CurrentUser(), ValidBody(dto.EmailChangeDto))
  changeEmail(user, change) {
    return this.emails.change(user.id, change);
  }

  @Post('me/email/confirmation')
  @Described('Get another link to confirm your email', Nothing)
  @HttpCode(200)
  @Bind(CurrentUser())
  async askToConfirmEmail(user) {
    await this.emails.askToConfirm(user.id);
    return {};
  }
}
