import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** The account whose data the phone holds, also after its sign-in has expired. */
export const useAccount = () => useStore(useServices().account.store, ({ account }) => account);
