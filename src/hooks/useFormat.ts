import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export const useFormat = () => useStore(useServices().language.store, (state) => state.format);
