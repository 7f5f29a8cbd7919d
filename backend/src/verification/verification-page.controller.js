import {
  Bind,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  UploadedFile,
  UseGuards,
} from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ApiTags } from '@nestjs/swagger';
import { MEDIA_LIMITS, PHOTO_TOO_LARGE } from '@storage/rules';
import { SECRET_TOKEN } from '../auth/secret-token';
import { PatternParam } from '../http/input';
import { BrowserPages } from '../http/page';
import { notFound } from '../http/refusals';
import { Described } from '../http/replies';
import { FileUpload } from '../media/file-upload';
import { LiveLinkGuard } from './live-link.guard';
import { PageRefusalFilter } from './page-refusal.filter';
import { formPage, resultPage } from './verification-page';
import { VerificationService } from './verification.service';

const LinkToken = () => PatternParam('token', SECRET_TOKEN, 'Link');

/** Public, because a browser opens it. The link's token stands for the user. */
@ApiTags('Verification')
@Controller('verification/:token')
@UseGuards(LiveLinkGuard)
@BrowserPages(PageRefusalFilter)
@Dependencies(VerificationService, ConfigService)
export class VerificationPageController {
  constructor(verification, config) {
    this.verification = verification;
    this.sandbox = config.get('SANDBOX');
  }

  @Get()
  @Described("The ID check's page")
  @Bind(LinkToken())
  showForm(token) {
    return formPage({ token, sandbox: this.sandbox });
  }

  /** The raw photo stays in memory, and never touches the disk. */
  @Post()
  @Described('Send the photo of an ID document')
  @HttpCode(200)
  @FileUpload({
    maxBytes: MEDIA_LIMITS.photoBytes,
    sizeProblem: PHOTO_TOO_LARGE,
    missingMessage: 'Choose one photo of your document',
  })
  @Bind(LinkToken(), UploadedFile())
  async sendDocument(token, file) {
    await this.verification.submit(token, file);
    return resultPage('pending');
  }

  @Post(':result')
  @Described('Pass or fail the ID check, in the sandbox only')
  @HttpCode(200)
  @Bind(LinkToken(), PatternParam('result', /^(pass|fail)$/, 'Page'))
  async chooseResultInSandbox(token, result) {
    if (!this.sandbox) throw notFound('Page');
    const idStatus = result === 'pass' ? 'verified' : 'failed';
    await this.verification.useLink(token, idStatus);
    return resultPage(idStatus);
  }
}
