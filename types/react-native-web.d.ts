import 'react-native';

// Props that react-native-web forwards to the DOM and that phones ignore.
declare module 'react-native' {
  interface TextProps {
    'aria-level'?: number;
  }

  interface TextInputProps {
    'aria-invalid'?: boolean;
  }

  interface ViewProps {
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}
