<!-- Written by `npm run icons`. -->
<resources>
    <color name="accent">#F7C645</color>
    <color name="canvas">#161616</color>
    <color name="control">#F9D16C</color>
</resources>
