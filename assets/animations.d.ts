declare module '*.lot' {
  const source: import('lottie-react-native').LottieViewProps['source'];
  export default source;
}
