import mobilePackage from '../../mobile/package.json';

const SCREEN = { x: 0, y: 0, width: 360, height: 740, scale: 1, fontScale: 1 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

type Listener = { onText: (text: string) => void; onError: (error: unknown) => void };

/** The globals that native code gives a bundle: just enough to start it, on a phone with nothing stored. */
export function hollowPhone({ onText, onError }: Listener): object {
  return {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    TextEncoder,
    RN$Bridgeless: true,
    RN$handleException: onError,
    RN$registerCallableModule: hollow(),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: hollow({
      createNode(_tag: number, _name: string, _rootTag: number, props: { text?: string } | null) {
        if (props?.text !== undefined) onText(props.text);
        return {};
      },
    }),
    // Null marks a module that libraries look for, and do without.
    nativeModuleProxy: hollow({
      DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
      RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: { frame: SCREEN, insets: INSETS } }) },
      NativeMicrotasksCxx: { queueMicrotask },
      // Leaves every flag at its default.
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
      NativePerformanceCxx: null,
      NativeUnimoduleProxy: null,
      EXDevLauncher: null,
    }),
    expo: hollow({ modules: hollow({ ExpoSQLite: emptySqlite(), ExpoGo: null, ExpoUpdates: null }) }),
    NitroModulesProxy: hollow({ version: mobilePackage.dependencies['react-native-nitro-modules'] }),
  };
}

/** Has no rows, but for the one that holds the database's version. */
function emptySqlite(): object {
  let lastSql = '';
  return hollow({
    defaultDatabaseDirectory: '/',
    NativeDatabase: hollow({ prepareAsync: (_statement: object, sql: string) => (lastSql = sql) }),
    NativeStatement: hollow({
      runAsync: () => ({ firstRowValues: lastSql === 'PRAGMA user_version' ? [0] : null }),
      getColumnNamesAsync: () => ['user_version'],
      getAllAsync: () => [],
    }),
  });
}

/** Native code that does nothing. Beyond what is `known`, every property, call and `new` gives more of the same. */
function hollow(known: object = {}): object {
  const emptiness = { then: undefined, [Symbol.toPrimitive]: () => '', [Symbol.iterator]: () => [].values() };
  const answers = Object.assign(function () {}, emptiness, known);
  return new Proxy(answers, {
    get: (_answers, name) => (name in answers ? Reflect.get(answers, name) : hollow()),
    apply: () => hollow(),
    construct: () => hollow(known),
  });
}
