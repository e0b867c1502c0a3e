import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { NewPasswordScreen } from '@/screens/auth/NewPasswordScreen';
import { PasswordScreen } from '@/screens/auth/PasswordScreen';
import { RegisterScreen } from '@/screens/auth/RegisterScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import type { SignInParams } from './params/signIn';

const SignInStack = createNativeStackNavigator<SignInParams>();

export function SignInNavigator() {
  return (
    <SignInStack.Navigator screenOptions={{ headerShown: false }}>
      <SignInStack.Screen name="Welcome" component={WelcomeScreen} />
      <SignInStack.Screen name="Register" component={RegisterScreen} />
      <SignInStack.Screen name="Password" component={PasswordScreen} />
      <SignInStack.Screen name="Code" component={CodeScreen} />
      <SignInStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <SignInStack.Screen name="NewPassword" component={NewPasswordScreen} />
    </SignInStack.Navigator>
  );
}
