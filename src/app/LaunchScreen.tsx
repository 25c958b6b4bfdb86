import { StyleSheet } from 'react-native';
import { GradientBackground, Logo, Screen } from '../shared/components';

export default function LaunchScreen() {
  return (
    <Screen style={styles.screen}>
      <GradientBackground />
      <Logo />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center' },
});
