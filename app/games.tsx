export { DeviceGamesScreen as default } from '@/components/home/DeviceGamesScreen';
