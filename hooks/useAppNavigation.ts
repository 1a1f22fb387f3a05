import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export function useAppNavigation(): NativeStackNavigationProp<ParamList> {
  return useNavigation<NativeStackNavigationProp<ParamList>>();
}
