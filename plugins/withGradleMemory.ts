import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** With the template's 512 MiB of metaspace, release lint can fail with an OutOfMemoryError. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    );
    return mod;
  });

export default withGradleMemory;
