name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: write

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    env:
      APK_NAME: linkperch-${{ github.ref_name }}.apk
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 20
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - name: Compare the tag with the app version
        run: |
          expected_tag="v$(jq -r .version package.json)"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::tag must be $expected_tag, received $GITHUB_REF_NAME"
            exit 1
          fi
      - run: npm ci
      - run: npm run check:native
      - name: Build the signed APK
        working-directory: android
        env:
          LINKPERCH_KEYSTORE_BASE64: ${{ secrets.LINKPERCH_KEYSTORE_BASE64 }}
          LINKPERCH_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          LINKPERCH_KEYSTORE_PASSWORD: ${{ secrets.LINKPERCH_KEYSTORE_PASSWORD }}
          LINKPERCH_KEY_ALIAS: ${{ secrets.LINKPERCH_KEY_ALIAS }}
          LINKPERCH_KEY_PASSWORD: ${{ secrets.LINKPERCH_KEY_PASSWORD }}
        run: |
          trap 'rm -f "$LINKPERCH_KEYSTORE_PATH"' EXIT
          base64 --decode <<< "${LINKPERCH_KEYSTORE_BASE64:?secret is not set}" > "$LINKPERCH_KEYSTORE_PATH"
          ./gradlew :app:assembleRelease
      - name: Publish the APK and its SHA-256
        env:
          GH_TOKEN: ${{ github.token }}
        run: |
          cp android/app/build/outputs/apk/release/app-release.apk "$APK_NAME"
          sha256sum "$APK_NAME" > "$APK_NAME.sha256"
          gh release create "$GITHUB_REF_NAME" "$APK_NAME" "$APK_NAME.sha256" --verify-tag --generate-notes \
            --notes "SHA-256: $(cat "$APK_NAME.sha256")"
