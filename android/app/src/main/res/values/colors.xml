<!-- Written by `npm run icons`. -->
<resources>
    <color name="accent">#F7C645</color>
    <color name="canvas">#F5F6F7</color>
    <color name="control">#846000</color>
</resources>
