import './services/platform/withoutEval';
import 'expo-router/entry';
