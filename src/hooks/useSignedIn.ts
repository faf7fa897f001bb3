import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export const useSignedIn = () => useStore(useServices().cloud.store, (state) => state.signedIn);
