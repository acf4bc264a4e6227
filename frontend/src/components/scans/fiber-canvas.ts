import { provideFinalizationRegistry } from './finalization-registry';

provideFinalizationRegistry();

export { Canvas, useFrame, useThree } from '@react-three/fiber/native';
