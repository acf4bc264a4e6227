export { Canvas, useFrame, useThree } from '@react-three/fiber/native';
