import { getErrorMessage } from '@/utils/getErrorMessage';
import { startFakeAiEndpoint } from '@test/fakes/fakeAiEndpoint';

const PORT = 8787;

startFakeAiEndpoint({ port: PORT }).then(
  ({ baseUrl }) =>
    console.log(`Fake AI endpoint: ${baseUrl} (models: fake-reply, fake-error, fake-hang)`),
  (error: unknown) =>
    console.warn(
      `The fake AI endpoint could not listen on port ${PORT}: ${getErrorMessage(error)}`,
    ),
);
