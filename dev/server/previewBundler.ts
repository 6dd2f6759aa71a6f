import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import type { RequestHandler } from 'express';
import { createConnectMiddleware } from 'metro';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function getBundlePath(isRelease: boolean): string {
  return `/dev/preview/main.bundle?platform=web&dev=${!isRelease}&minify=false`;
}

/** Metro for the web platform. Its only mapping is react-native to react-native-web. */
export async function createBundleMiddleware(): Promise<RequestHandler> {
  const config = mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    watchFolders: [PROJECT_DIRECTORY],
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      blockList: [/\/(\.git|test-results|screenshots|assets\/generated)\//],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
  const { middleware } = await createConnectMiddleware(config, { watch: true });
  return middleware as RequestHandler;
}
