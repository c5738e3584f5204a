import { createStackNavigator } from '@react-navigation/stack';
import type { Routes } from '../utils/routes';

/** The one stack. Each feature's `x-stack.tsx` adds a group of screens to it. */
export const Stack = createStackNavigator<Routes>();
