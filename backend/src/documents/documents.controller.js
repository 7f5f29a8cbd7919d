import { applyDecorators, Bind, Controller, Dependencies, Get, Header } from '@nestjs/common';
import { ApiProduces, ApiTags } from '@nestjs/swagger';
import { CurrentUser, SupportOnly } from '../http/access';
import { IdParam } from '../http/input';
import { Described } from '../http/replies';
import { DocumentsService } from './documents.service';

const Page = (path, summary) =>
  applyDecorators(
    Get(path),
    Described(summary),
    ApiProduces('text/html'),
    Header('Cache-Control', 'no-store'),
    Bind(CurrentUser(), IdParam()),
  );

@ApiTags('Documents')
@Controller()
@Dependencies(DocumentsService)
export class DocumentsController {
  constructor(documents) {
    this.documents = documents;
  }

  @Page('bookings/:id/documents/statement', "Terms and payments. The host's adds fees and payouts")
  statement(user, id) {
    return this.documents.statement(user, id);
  }

  @Page('bookings/:id/documents/cover', 'Proof of cover, from check-in on')
  proofOfCover(user, id) {
    return this.documents.proofOfCover(user, id);
  }

  @Page('claims/:id/document', "The claim file. The host's shows only how the claim stands")
  claimFile(user, id) {
    return this.documents.claimFile(user, id);
  }

  @SupportOnly()
  @Page('support/claims/:id/document', 'The claim file with flags, checks and related claims')
  supportCopy(support, id) {
    return this.documents.supportCopy(support, id);
  }
}
