export { RouteSearchScreen as default } from '../../src/features/request/screens/RouteSearchScreen';
