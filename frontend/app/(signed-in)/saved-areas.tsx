export { SavedAreasScreen as default } from '@/src/components/saved-areas/SavedAreasScreen';
