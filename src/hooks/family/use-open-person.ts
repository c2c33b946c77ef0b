import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that shows a person in the Family tab, with their sheet open. */
export function useOpenPerson(): (personId: string) => void {
  const navigation = useNavigation();
  return personId =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Family', params: { personId } }),
    );
}
