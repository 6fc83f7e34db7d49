import type {StackRoutes} from './routes';

// Types every useNavigation() call with our routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
