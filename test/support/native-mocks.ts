import 'react-native-unistyles/mocks';
