import NativeFormData from 'react-native/Libraries/Network/FormData';

// As on a device, and before axios looks for it.
globalThis.FormData = NativeFormData;
