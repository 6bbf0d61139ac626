import { decode, encode } from 'jpeg-js';

/** The state of the stand-in iPad, and its side of each native module that the app calls. */
export const ipad = {
  reset() {
    Object.assign(ipad, {
      keychain: new Map(),
      files: new Map(),
      container: 'A',
      isLocked: false,
      location: 'granted',
      locationAccuracyM: 5,
      hasCameraAccess: true,
      nextPhoto: null,
      uploads: [],
    });
  },
};
ipad.reset();

export const secureStore = {
  async getItemAsync(key) {
    if (ipad.isLocked) throw new Error('User interaction is not allowed.');
    return ipad.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => void ipad.keychain.set(key, value),
  deleteItemAsync: async (key) => void ipad.keychain.delete(key),
};

const locationPermission = async () => ({ status: ipad.location });
export const location = {
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync: locationPermission,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: -31.65321, longitude: 116.66612, accuracy: ipad.locationAccuracyM },
  }),
};

class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  create() {
    ipad.files.set(this.uri, 'folder');
  }
}

class File extends Directory {
  get exists() {
    return ipad.files.has(this.uri);
  }
  async bytes() {
    return ipad.files.get(this.uri);
  }
  write(bytes) {
    ipad.files.set(this.uri, bytes);
  }
  async copy(destination) {
    if (!ipad.files.has(destination.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
    destination.write(await this.bytes());
  }
  delete() {
    ipad.files.delete(this.uri);
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    cache: 'file:///cache',
    get document() {
      return `file:///${ipad.container}/Documents`;
    },
  },
};

function cached(bytes) {
  const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
  ipad.files.set(uri, bytes);
  return uri;
}

const pick = async () => ({ assets: [{ uri: cached(ipad.nextPhoto) }] });
export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: ipad.hasCameraAccess }),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
};

function resample(image, area, { width, height }) {
  const data = new Uint8Array(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel += 1) {
    const x = area.originX + Math.floor(((pixel % width) * area.width) / width);
    const y = area.originY + Math.floor((Math.floor(pixel / width) * area.height) / height);
    data.set(
      image.data.subarray((y * image.width + x) * 4, (y * image.width + x + 1) * 4),
      pixel * 4,
    );
  }
  return { data, width, height };
}

function manipulate(uri) {
  const steps = {};
  const context = {
    crop: (area) => Object.assign(steps, { area }) && context,
    resize: (size) => Object.assign(steps, { size }) && context,
    release() {},
    async renderAsync() {
      const source = decode(ipad.files.get(uri), { useTArray: true });
      const image = steps.area ? resample(source, steps.area, steps.size) : source;
      return {
        release() {},
        saveAsync: async ({ compress }) => ({
          ...image,
          uri: cached(encode(image, compress * 100).data),
        }),
      };
    },
  };
  return context;
}
export const imageManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
