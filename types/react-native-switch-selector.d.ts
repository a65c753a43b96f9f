// The package ships no usable types. These are the props that the app passes.
declare module 'react-native-switch-selector' {
  import type { Component } from 'react';
  import type { TouchableOpacityProps } from 'react-native';

  type SwitchSelectorProps<Value> = {
    options: { value: Value }[];
    /** The index selected at mount. */
    initial: number;
    /** The selected index. Changing it also calls `onPress`. */
    value: number;
    onPress(value: Value): void;
    height: number;
    buttonMargin: number;
    borderRadius: number;
    backgroundColor: string;
    buttonColor: string;
    touchableProps: TouchableOpacityProps;
  };

  export default class SwitchSelector<Value> extends Component<SwitchSelectorProps<Value>> {}
}
