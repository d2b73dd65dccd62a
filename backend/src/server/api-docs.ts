import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function serveApiDocs(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Family Ledger API')
    .setDescription('Money is sent as decimal strings. Every error is `{status, code, message}`.')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: 'Family Ledger API',
    swaggerOptions: { validatorUrl: null },
  });
}
