import { useStore } from 'zustand';
import { getLocationStatus, locationStore, type LocationStatus } from '../state/locationStore';

export const useLocationStatus = (): LocationStatus => useStore(locationStore, getLocationStatus);
