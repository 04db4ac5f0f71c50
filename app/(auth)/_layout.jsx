import { Redirect, Slot } from 'expo-router';
import { useSignedInOwner } from '@/context/ServicesProvider';

export default function AuthLayout() {
	return useSignedInOwner() ? <Redirect href="/" /> : <Slot />;
}
