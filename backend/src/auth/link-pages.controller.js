import {
  Bind,
  Catch,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Ip,
  Post,
  Res,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { credentialChecks } from '@storage/rules';
import escapeHtml from 'escape-html';
import { readDto } from '../http/dto';
import { PatternParam } from '../http/input';
import { BrowserInput, BrowserPages, page, RefusalPageFilter } from '../http/page';
import { Refusal } from '../http/refusals';
import { Described } from '../http/replies';
import { ResetDto, ResetFormDto } from './dto/auth.dto';
import { EmailService } from './email.service';
import { PasswordResetService } from './password-reset.service';
import { SECRET_TOKEN } from './secret-token';

const { minLength } = credentialChecks.password.schema;

const resetForm = (token, error) =>
  page(
    'Choose a new password',
    `<p>You will be signed out on every device.</p>
    <form method="post" action="password-reset">
      <input type="hidden" name="token" value="${escapeHtml(token)}">
      <label for="password">New password</label>
      <p>At least ${minLength} characters.</p>
      <input id="password" name="password" type="password" autocomplete="new-password" minlength="${minLength}" required autofocus>
      ${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}
      <button class="primary">Save password</button>
    </form>`,
  );

/** A mail program may cut a link short, and "Token is required" would tell its reader nothing. */
@Catch()
class BadLinkFilter extends RefusalPageFilter {
  pageFor(refusal) {
    if (![400, 404].includes(refusal.getStatus())) return super.pageFor(refusal);
    return page(
      "This link doesn't work",
      `<p>This link was used or has expired, or a part of it is missing.</p>
      <p>Ask for a new one in the app: under Forgot password, or in Profile under Email.</p>`,
    );
  }
}

/** What the links in mail open, on any device. A link's token stands for the user. */
@ApiTags('Auth')
@BrowserPages(BadLinkFilter)
@Controller()
@Dependencies(PasswordResetService, EmailService)
export class LinkPagesController {
  constructor(resets, emails) {
    this.resets = resets;
    this.emails = emails;
  }

  @Get('password-reset')
  @Described('The page that a reset link opens, with `?token=`')
  @Bind(BrowserInput(ResetFormDto))
  async showResetForm({ token }) {
    await this.resets.assertLinkWorks(token);
    return resetForm(token);
  }

  @Post('password-reset')
  @Described("Send that page's form: `token` and `password`")
  @HttpCode(200)
  @Bind(BrowserInput(ResetFormDto), Ip(), Res({ passthrough: true }))
  async reset(form, address, response) {
    try {
      await this.resets.confirm(readDto(ResetDto, form), address);
      return page('Your password is changed', '<p>Go back to the app, and sign in with it.</p>');
    } catch (error) {
      const found = error instanceof Refusal && error.getResponse().fields?.password;
      if (!found) throw error;
      response.status(400);
      return resetForm(form.token, found.message);
    }
  }

  @Get('email-confirmation/:token')
  @Described('The page that confirms an email address')
  @Bind(PatternParam('token', SECRET_TOKEN, 'Link'))
  async confirmEmail(token) {
    await this.emails.confirm(token);
    return page(
      'Your email is confirmed',
      '<p>You can close this page and go back to the app.</p>',
    );
  }
}
