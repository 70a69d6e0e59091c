import { defineConfig } from 'orval';

export default defineConfig({
  winchline: {
    input: 'server/openapi.json',
    output: {
      client: 'axios-functions',
      target: 'services/api/generated/index.ts',
      override: { mutator: { path: 'services/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
});
