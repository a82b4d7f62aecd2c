import { useStore } from 'zustand';
import { getLocationStatus, locationStore, type LocationStatus } from '../core/locationStore';

export const useLocationStatus = (): LocationStatus => useStore(locationStore, getLocationStatus);
