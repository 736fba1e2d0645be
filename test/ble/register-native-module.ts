import { NativeModules } from 'react-native';

// The library reads this property once, when it is imported. Each test then fills the object.
NativeModules.BlePlx = {};
