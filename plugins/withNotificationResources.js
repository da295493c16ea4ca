/** Bundles what the OS itself reads to present a notification: the ringtone and the small icon. */
const { cpSync } = require("node:fs");
const path = require("node:path");

const {
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const RINGTONE_FILE = "ringtone.wav";
const ICON_FILE = "notification_icon.xml";

function copyAsset(projectRoot, fileName, outputDirectory) {
  cpSync(path.join(projectRoot, "assets", fileName), path.join(outputDirectory, fileName));
}

function withAndroidResources(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, "app/src/main/res");
      copyAsset(projectRoot, RINGTONE_FILE, path.join(resourceDirectory, "raw"));
      copyAsset(projectRoot, ICON_FILE, path.join(resourceDirectory, "drawable"));
      return modConfig;
    },
  ]);
}

function withIosRingtone(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const project = modConfig.modResults;
    const filepath = `${projectName}/${RINGTONE_FILE}`;
    copyAsset(projectRoot, RINGTONE_FILE, path.join(platformProjectRoot, projectName));
    if (!project.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project,
      });
    }
    return modConfig;
  });
}

/** Without this entitlement iOS treats a time-sensitive notification as an ordinary one. */
function withTimeSensitiveEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [withAndroidResources, withIosRingtone, withTimeSensitiveEntitlement]);
