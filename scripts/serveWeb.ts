import { startWebServer } from './support/startWebServer';

const [directory = 'dist', port = '4173'] = process.argv.slice(2);

void startWebServer(directory, Number(port)).then(({ url }) =>
  console.log(`Serving ${directory} at ${url}`),
);
