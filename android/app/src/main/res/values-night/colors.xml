<resources>
    <color name="page">#12121F</color>
    <color name="link">#8FB4FF</color>
</resources>
