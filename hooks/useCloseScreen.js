import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';

/** Returns a function that closes this stack screen without triggering `useBackInterception`. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const {key} = useRoute();
  return function closeScreen() {
    navigation.dispatch(state => {
      const routes = state.routes.filter(route => route.key !== key);
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  };
}
