declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme } from 'react-native-paper';
}
