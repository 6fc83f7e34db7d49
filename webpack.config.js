// Bundles the browser preview. Phones use metro.config.js.
const CopyWebpackPlugin = require('copy-webpack-plugin');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const path = require('node:path');
const webpack = require('webpack');

const isProduction = process.env.NODE_ENV === 'production';

// These packages ship JSX or worklets, which only Babel compiles.
const UNCOMPILED_PACKAGES =
  /node_modules[\\/]react-native-(animatable|css-interop|gesture-handler|keyboard-controller|reanimated|reorderable-list|root-siblings|root-toast|worklets)[\\/]/;

module.exports = {
  mode: isProduction ? 'production' : 'development',
  entry: './dev/index.tsx',
  output: {path: path.join(__dirname, 'build/preview'), publicPath: '/'},
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(__dirname, 'build/cache/webpack'),
  },
  devtool: isProduction ? false : 'cheap-source-map',
  optimization: {minimize: false},
  performance: false,
  stats: 'errors-only',
  infrastructureLogging: {level: 'warn'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    // Libraries import native-only exports of react-native behind platform checks.
    parser: {javascript: {exportsPresence: 'warn'}},
    rules: [
      {
        test: /\.m?js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {
        test: /\.[jt]sx?$/,
        exclude: {and: [/node_modules/], not: [UNCOMPILED_PACKAGES]},
        loader: 'babel-loader',
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.png$/, type: 'asset/inline'},
    ],
  },
  plugins: [
    new webpack.DefinePlugin({
      __DEV__: String(!isProduction),
      process: '({env: {}})',
    }),
    new HtmlWebpackPlugin({template: 'dev/index.html'}),
    new CopyWebpackPlugin({
      patterns: [
        {from: 'build/assets', to: 'assets', noErrorOnMissing: true},
        {from: 'src/assets/fonts', to: 'fonts'},
      ],
    }),
  ],
  devServer: {
    host: 'localhost',
    port: process.env.PREVIEW_PORT ?? 8080,
    compress: false,
    hot: false,
    static: false,
    client: isProduction
      ? false
      : {overlay: {warnings: false}, logging: 'error'},
    proxy: [
      {
        context: ['/dataset'],
        target: `http://localhost:${process.env.PORT ?? 3000}`,
      },
    ],
  },
};
