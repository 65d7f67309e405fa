import { useDispatch, useSelector } from 'react-redux';
import type { Store } from '.';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<Store['getState']>>();
