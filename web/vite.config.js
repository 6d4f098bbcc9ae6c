import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The content security policy admits fonts from the server, so none is inlined as a data URI.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
