const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentValues = URLResourceValues()
    documentValues.isExcludedFromBackup = true
    try? documentUrl.setResourceValues(documentValues)`;

/** Keeps the cache and the outbox's files out of iOS backups. expo-file-system has no call that sets this attribute. */
module.exports = function withoutDocumentBackup(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-document-backup',
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
