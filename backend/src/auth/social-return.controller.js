import {
  applyDecorators,
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Redirect,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { PatternParam } from '../http/input';
import { BrowserInput, BrowserPages } from '../http/page';
import { Described } from '../http/replies';
import { ProviderAnswerDto } from './dto/auth.dto';
import { SocialService } from './social.service';

const SEE_OTHER = 303;

const TakesAnswer = (route, how) =>
  applyDecorators(
    route,
    Described(`Take a provider's \`state\` and \`code\` ${how}, and lead back to the app`),
    HttpCode(SEE_OTHER),
    Redirect('', SEE_OTHER),
    Bind(PatternParam('provider', /^.+$/, 'Provider'), BrowserInput(ProviderAnswerDto)),
  );

/** The return address to register with a sign-in provider. */
@ApiTags('Auth')
@BrowserPages()
@Controller('auth/social/:provider/return')
@Dependencies(SocialService)
export class SocialReturnController {
  constructor(social) {
    this.social = social;
  }

  @TakesAnswer(Get(), 'in the query')
  async receiveQuery(provider, answer) {
    return { url: await this.social.receiveAnswer(provider, answer) };
  }

  @TakesAnswer(Post(), 'as a form')
  receiveForm(provider, answer) {
    return this.receiveQuery(provider, answer);
  }
}
