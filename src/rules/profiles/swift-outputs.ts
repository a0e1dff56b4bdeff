import { outputs } from '../outputs';

export const SWIFT_OUTPUT_RULES = outputs([
  {
    id: 'swiftpm-build',
    name: 'Swift',
    paths: ['.build'],
    beside: ['Package.swift'],
    restore: 'swift build',
    example: ['shop/.build', 'shop/.swiftpm'],
  },
  {
    id: 'xcode-local-derived-data',
    name: 'Swift',
    paths: ['DerivedData'],
    beside: ['*.{xcodeproj,xcworkspace}'],
    precious: ['**/*.xcarchive'],
    example: ['shop/DerivedData', 'shop/docs/DerivedData'],
  },
  {
    id: 'carthage-build',
    name: 'Swift',
    paths: ['Carthage/Build'],
    beside: ['Cartfile.resolved'],
    restore: 'carthage bootstrap',
    example: ['shop/Carthage/Build', 'shop/Carthage/Checkouts'],
  },
]);
