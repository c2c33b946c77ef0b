source 'https://rubygems.org'

ruby '>= 3.1'

# The Xcode project has a synchronized group, which earlier versions cannot read.
gem 'cocoapods', '>= 1.16.2'
gem 'xcodeproj', '>= 1.27.0'

# React Native's template excludes these versions, which break CocoaPods.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'

# Ruby 3.4 removed these from the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
