import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the capacity of the iOS URL cache to 0. It stores request headers, the token included. */
const withUrlCacheDisabled: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // `mergeContents` throws if a new template lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'url-cache-disabled',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withUrlCacheDisabled;
