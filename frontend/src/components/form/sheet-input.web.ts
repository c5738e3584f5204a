// The sheet's own input calls a native focus API that browsers lack.
export { TextInput as SheetInput } from 'react-native';
