import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

export const Tabs = createBottomTabNavigator();
export const Stack = createNativeStackNavigator();
